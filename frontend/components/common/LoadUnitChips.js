import ChoiceChips from './ChoiceChips';

const OPTIONS = { kg: 'kg', lb: 'lb' };

export default function LoadUnitChips({ value, onChange }) {
    return <ChoiceChips label="Load unit" options={OPTIONS} value={value} onChange={onChange} />;
}
