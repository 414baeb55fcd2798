import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import HistoryIcon from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import Home from '../screens/1_Home';
import lazyScreens from './lazyScreens';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export default function MainTabs() {
    return (
        <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
            <Tab.Screen name="Home" component={Home} options={{ tabBarIcon: House }} />
            <Tab.Screen
                name="History"
                component={lazyScreens.History}
                options={{ tabBarIcon: HistoryIcon, title: 'History' }}
            />
            <Tab.Screen
                name="Profile"
                component={lazyScreens.AthleteProfile}
                options={{ tabBarIcon: UserRound, title: 'Profile' }}
            />
        </Tab.Navigator>
    );
}
