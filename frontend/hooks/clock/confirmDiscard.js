import { requestConfirmation } from '../../stores/dialogStore';

export default function confirmDiscard() {
    return requestConfirmation({
        title: 'Discard this attempt?',
        message: 'Its time and splits are lost. A score you posted earlier stays.',
        confirmLabel: 'Discard',
        tone: 'danger',
    });
}
