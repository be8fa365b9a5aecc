// Skia's main entry also brings its React renderer, half a megabyte of bytecode that the app never uses.
import '@shopify/react-native-skia/src/skia/NativeSetup';
import { createPicture } from '@shopify/react-native-skia/src/skia/core/Picture';
import { Skia } from '@shopify/react-native-skia/src/skia/Skia';
import { SkiaPictureView } from '@shopify/react-native-skia/src/views/SkiaPictureView';

export { createPicture, Skia, SkiaPictureView };
