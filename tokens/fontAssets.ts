import monoBold from '../assets/fonts/JetBrainsMono-Bold.ttf';
import mono from '../assets/fonts/JetBrainsMono-Medium.ttf';
import bold from '../assets/fonts/PlusJakartaSans-Bold.ttf';
import extraBold from '../assets/fonts/PlusJakartaSans-ExtraBold.ttf';
import regular from '../assets/fonts/PlusJakartaSans-Regular.ttf';
import semiBold from '../assets/fonts/PlusJakartaSans-SemiBold.ttf';
import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.regular]: regular,
  [fontFamilies.semiBold]: semiBold,
  [fontFamilies.bold]: bold,
  [fontFamilies.extraBold]: extraBold,
  [fontFamilies.mono]: mono,
  [fontFamilies.monoBold]: monoBold,
};
