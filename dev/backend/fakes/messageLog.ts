const MAX_MESSAGE_COUNT = 2000;

/**
 * Records what a fake server receives. Tests select messages by a marker (a string that occurs in
 * the message's JSON), so parallel tests with unique markers do not affect each other.
 */
export class MessageLog {
  private readonly messages: unknown[] = [];
  private readonly faults: { marker: string; fault: string }[] = [];

  /** Records `message` and returns the fault that was scheduled for it, if any. */
  recordMessage(message: unknown): string | undefined {
    this.messages.push(message);
    if (this.messages.length > MAX_MESSAGE_COUNT) this.messages.shift();

    const faultIndex = this.faults.findIndex(({ marker }) => containsMarker(message, marker));
    return faultIndex === -1 ? undefined : this.faults.splice(faultIndex, 1)[0]?.fault;
  }

  findMessages(marker: string): unknown[] {
    return this.messages.filter((message) => containsMarker(message, marker));
  }

  /** Applies `fault` once, to the next message that contains `marker`. */
  scheduleFault(marker: string, fault: string): void {
    this.faults.push({ marker, fault });
  }
}

function containsMarker(message: unknown, marker: string): boolean {
  const escapedMarker = JSON.stringify(marker).slice(1, -1);
  return JSON.stringify(message).includes(escapedMarker);
}
