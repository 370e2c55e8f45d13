import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod';

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
});

export function readFirebaseOptions(): FirebaseOptions {
  // Expo inlines a variable only where it is spelled out as process.env.NAME.
  const result = environmentSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  if (!result.success) {
    const names = result.error.issues.map((issue) => issue.path.join('.'));
    throw new Error(`Missing configuration: set ${names.join(', ')} when building the app.`);
  }
  return {
    apiKey: result.data.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: result.data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: result.data.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
