export default function getRunnerOrigin() {
    return window.location.origin;
}
