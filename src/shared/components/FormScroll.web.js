export { ScrollView as FormScroll } from 'react-native';
