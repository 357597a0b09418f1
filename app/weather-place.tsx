export { PlacePickerScreen as default } from '@/components/weather/PlacePickerScreen';
