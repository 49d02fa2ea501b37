import type { Observable } from 'rxjs';

/** The part of an RxJS observable that a screen needs. */
export interface Stream<Value> {
  subscribe(observer: { next(value: Value): void; error(error: unknown): void }): { unsubscribe(): void };
}

/** RxJS's `map`, for code that loads before the database: importing RxJS brings all of it into the bundle. */
export const mapped = <From, To>(stream: Observable<From>, project: (value: From) => To): Stream<To> => ({
  subscribe: (observer) =>
    stream.subscribe({ next: (value) => observer.next(project(value)), error: (error) => observer.error(error) }),
});
