const { version } = require("./package.json");

const APPLICATION_ID = "cl.altiro.app";
const BRAND_COLOR = "#1864ab";

// iOS shows these in its permission prompts.
const PERMISSION_EXPLANATIONS = {
  es: {
    NSLocationWhenInUseUsageDescription:
      "Altiro usa tu ubicación para mostrarte el clima, las farmacias de turno, los sismos y las publicaciones cerca de ti.",
    NSCameraUsageDescription:
      "Altiro usa la cámara para tomar las fotos de tus publicaciones y de tu perfil.",
    NSPhotoLibraryUsageDescription:
      "Altiro usa las fotos que elijas para tus publicaciones y tu perfil.",
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      "Altiro uses your location to show the weather, on-duty pharmacies, earthquakes and posts near you.",
    NSCameraUsageDescription:
      "Altiro uses the camera to take photos for your posts and your profile.",
    NSPhotoLibraryUsageDescription:
      "Altiro uses the photos you choose for your posts and your profile.",
  },
};

const explanations = PERMISSION_EXPLANATIONS.es;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

module.exports = {
  name: "Altiro",
  slug: "altiro",
  scheme: "altiro",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./src/assets/icon.png",
  primaryColor: BRAND_COLOR,
  locales: {
    es: { ios: PERMISSION_EXPLANATIONS.es },
    en: { ios: PERMISSION_EXPLANATIONS.en },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // With limited access, iOS would otherwise ask to change the selection after each launch.
      PHPhotoLibraryPreventAutomaticLimitedAccessAlert: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    // Only a build that receives pushes from a relay needs this file.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./src/assets/adaptive-icon.png",
      monochromeImage: "./src/assets/adaptive-icon.png",
      backgroundColor: "#ffffff",
    },
    // The template and libraries add these. The system photo picker needs no storage permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  extra: {
    hasMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
  plugins: [
    "expo-background-task",
    ["expo-localization", { supportedLocales: ["es", "en"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-notifications",
      {
        icon: "./src/assets/notification-icon.png",
        color: BRAND_COLOR,
        defaultChannel: "quake",
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    [
      "expo-splash-screen",
      {
        image: "./src/assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: {
          image: "./src/assets/splash-icon.png",
          backgroundColor: "#12304f",
        },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          explanations.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: explanations.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: explanations.NSPhotoLibraryUsageDescription,
        cameraPermission: explanations.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
};
