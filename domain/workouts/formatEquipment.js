export default function formatEquipment(item) {
    return item[0].toUpperCase() + item.slice(1);
}
