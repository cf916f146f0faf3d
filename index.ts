import { createNativeAdapters } from '@/native-adapters';
import { registerApp } from '@/register-app';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; set it to the API base URL when building');

registerApp(createNativeAdapters(), apiUrl);
