import IconCamera from '@tabler/icons-react-native/IconCamera';
import IconFile from '@tabler/icons-react-native/IconFile';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheetIOS, Platform } from 'react-native';

import { pickDocuments, pickPhotos, requireRoom, takePhoto, type PickedFile } from '@/services/files/pick';

import { IconTile } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';

const camera = { label: 'files.sources.camera', icon: IconCamera, pick: takePhoto } as const;
const gallery = { label: 'files.sources.gallery', icon: IconPhoto, pick: pickPhotos } as const;
const documents = {
  label: 'files.sources.documents',
  icon: IconFile,
  pick: (count: number) => pickDocuments({ count }),
} as const;

/** A browser's own dialog offers every source, so it needs only one of them. */
const sources = {
  images: { phone: [camera, gallery], browser: gallery },
  anything: { phone: [camera, gallery, documents], browser: documents },
};

interface Props {
  /** The heading over the choice of camera, gallery and files. */
  title: string;
  takes: keyof typeof sources;
  /** How many more may be chosen. */
  room?: number;
  onPicked: (files: PickedFile[]) => unknown;
  /** The button that opens it. */
  children: (open: () => unknown) => ReactNode;
}

/** Lets the person choose files. One that is too large, empty or unreadable gets a message that says so. */
export function FileChooser({ title, takes, room = 1, onPicked, children }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { phone, browser } = sources[takes];

  async function choose(pick: (count: number) => Promise<PickedFile[]>) {
    setAsking(false);
    const files = await pick(room);
    requireRoom(files, room);
    if (files.length > 0) await onPicked(files);
  }

  // A picker answers before it has slid away, and a sheet of ours that closed beneath it then would freeze the app.
  async function askOnIos() {
    const options = [...phone.map(({ label }) => t(label)), t('common.cancel')];
    const index = await new Promise<number>((resolve) =>
      ActionSheetIOS.showActionSheetWithOptions({ title, options, cancelButtonIndex: phone.length }, resolve),
    );
    if (phone[index]) await choose(phone[index].pick);
  }

  const open = Platform.select<() => unknown>({
    ios: askOnIos,
    android: () => setAsking(true),
    default: () => choose(browser.pick),
  });

  return (
    <>
      {children(open)}
      {asking && (
        <Sheet title={title} flush onClose={() => setAsking(false)}>
          {phone.map(({ label, icon, pick }) => (
            <ListRow
              key={label}
              title={t(label)}
              leading={<IconTile icon={icon} />}
              onPress={() => choose(pick)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
