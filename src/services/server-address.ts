import Constants from "expo-constants";
import { Platform } from "react-native";

const DEFAULT_ADDRESS = "http://127.0.0.1:4300";

const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
const fallback = Platform.OS === "web" ? window.location.origin : DEFAULT_ADDRESS;

export const SERVER_URL = (typeof configured === "string" && configured ? configured : fallback).replace(/\/+$/, "");

/** Makes a path from the server, such as a picture's, into a whole address. */
export const absoluteUrl = (url: string): string => (url.startsWith("/") ? SERVER_URL + url : url);
