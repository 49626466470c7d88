export type Unsubscribe = () => void;

/** A value that changes over time. */
export interface ObservableValue<Value> {
    getValue(): Value;
    /** Calls `listener` after each change, but not with the current value. */
    subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface MutableObservableValue<Value> extends ObservableValue<Value> {
    setValue(value: Value): void;
}

/** Creates an observable value that notifies its listeners when it is set to a different value. */
export function createObservableValue<Value>(initialValue: Value): MutableObservableValue<Value> {
    const listeners = new Set<(value: Value) => void>();
    let currentValue = initialValue;

    return {
        getValue: () => currentValue,
        setValue(value) {
            if (Object.is(value, currentValue)) {
                return;
            }
            currentValue = value;
            for (const listener of [...listeners]) {
                listener(value);
            }
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
    };
}
