import IconCards from '@tabler/icons-react-native/IconCards';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';

export const lessonIcons = { cards: IconCards, video: IconPlayerPlay };
