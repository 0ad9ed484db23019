export { MyDataScreen } from './ui/MyDataScreen';
