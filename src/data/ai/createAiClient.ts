import { shortlistMarkers } from '../../domain/ai/shortlistMarkers';
import type { AiClient, OnDeviceModel } from '../../domain/ports/ai';
import { generateHostedText, type ProviderBaseUrls } from './hostedModel';
import { createPrompt, parseReply } from './prompt';

export function createAiClient(baseUrls: ProviderBaseUrls, onDeviceModel: OnDeviceModel): AiClient {
  return {
    async suggestColors(payload, destination, signal) {
      const replyText =
        destination.mode === 'device'
          ? await onDeviceModel.generateText(createPrompt(shortlistMarkers(payload)), signal)
          : await generateHostedText(baseUrls, destination, createPrompt(payload), signal);
      return parseReply(replyText);
    },
  };
}
