import Medal from 'lucide-react-native/icons/medal';
import Moon from 'lucide-react-native/icons/moon';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';

const BADGE_APPEARANCE = {
    'first-win': { icon: Trophy, color: 'gold' },
    'under-80': { icon: Zap, color: 'pastelGreen' },
    night: { icon: Moon, color: 'pastelPurple' },
    'five-wins': { icon: Medal, color: 'bronze' },
    'giant-slayer': { icon: Swords, color: 'pastelPink' },
};

export default BADGE_APPEARANCE;
