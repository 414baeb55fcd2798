import useServices from '../../hooks/useServices';

export default function SignInAccessorySlot() {
    const { SignInAccessory } = useServices();
    return SignInAccessory ? <SignInAccessory /> : null;
}
