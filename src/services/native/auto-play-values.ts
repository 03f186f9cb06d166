import type {
  AutoImage,
  DefaultRow,
  ImageButton,
  ListTemplate,
  MapButton,
  Section,
  TextButton,
  TextRow,
} from '@iternio/react-native-auto-play';

import type { IconName } from '@/components/icon';
import { type ColorName, themes } from '@/theme';

import type { CarButton, CarRow, CarTextButton } from '../car-screen';

function convertColor(color: ColorName) {
  return { darkColor: themes.dark.colors[color], lightColor: themes.light.colors[color] };
}

export function convertTextButton({ title, onPress }: CarTextButton): TextButton {
  return { type: 'text', title, onPress };
}

export function convertButton(button: CarButton): TextButton | ImageButton {
  if ('title' in button) return convertTextButton(button);
  return { type: 'image', image: { type: 'glyph', name: button.icon }, onPress: button.onPress };
}

export function convertMapButton(icon: IconName, onPress: () => void): MapButton {
  const backgroundColor = convertColor('surfaceRaised');
  return { type: 'custom', image: { type: 'glyph', name: icon, backgroundColor }, onPress };
}

function convertRow({
  title,
  detail,
  icon,
  iconColor,
  onPress,
}: CarRow): DefaultRow<ListTemplate> | TextRow {
  const image: AutoImage = {
    type: 'glyph',
    name: icon,
    color: convertColor(iconColor),
    fontScale: 0.75,
  };
  const content = {
    title: { text: title },
    detailedText: detail ? { text: detail } : undefined,
    image,
  };
  return onPress
    ? { type: 'default', ...content, browsable: true, onPress }
    : { type: 'text', ...content };
}

export function convertRows(rows: CarRow[]): Section<ListTemplate> {
  return { type: 'default', items: rows.map(convertRow) };
}
