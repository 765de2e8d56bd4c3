/** Lets touches and rendering run between the chunks of a long job. */
export default function yieldToInterface() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
