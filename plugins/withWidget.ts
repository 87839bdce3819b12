/// <reference types="node" />
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

import frame from '../app/Widget/frame.json';

const LIBRARY_RESOURCES = 'node_modules/react-native-android-widget/android/src/main/res';
const LAYOUTS = { layout: frame.light, 'layout-night': frame.dark };

// Sized in dp rather than sp, since the picture below leaves a fixed space for them.
const clocks = (colors: typeof frame.light): string => `
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="horizontal"
        android:padding="${frame.padding}dp">

        <TextClock
            android:layout_width="wrap_content"
            android:layout_height="${frame.clockHeight}dp"
            android:format12Hour="h:mm"
            android:format24Hour="HH:mm"
            android:maxLines="1"
            android:textColor="${colors.time}"
            android:textSize="24dp"
            android:textStyle="bold" />

        <TextClock
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:format12Hour="EEE d MMM"
            android:format24Hour="EEE d MMM"
            android:gravity="end"
            android:maxLines="1"
            android:textColor="${colors.date}"
            android:textSize="14dp" />
    </LinearLayout>
`;

/** The library draws a still picture. An app's layout of the same name wins, so ours adds clocks. */
const withTickingClock: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      for (const [folder, colors] of Object.entries(LAYOUTS)) {
        const file = path.join(folder, 'rn_widget.xml');
        const original = await readFile(path.join(projectRoot, LIBRARY_RESOURCES, file), 'utf8');
        const target = path.join(platformProjectRoot, 'app/src/main/res', file);
        await mkdir(path.dirname(target), { recursive: true });
        await writeFile(target, original.replace(/<\/FrameLayout>\s*$/, `${clocks(colors)}$&`));
      }
      return mod;
    },
  ]);

/** The library's provider serves the picture to any app; modules/widget-support replaces it. */
const withoutOpenProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const name = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
    const application: AndroidConfig.Manifest.ManifestApplication & {
      provider?: { $: Record<string, string> }[];
    } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.provider = [
      ...(application.provider ?? []).filter(({ $ }) => $['android:name'] !== name),
      { $: { 'android:name': name, 'tools:node': 'remove' } },
    ];
    return mod;
  });

const withWidget: ConfigPlugin = (config) => withoutOpenProvider(withTickingClock(config));

export default withWidget;
