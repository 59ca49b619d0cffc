import DateTimeField from "../../../components/form/DateTimeField";

type Props = { timezone: string | undefined; hasStarted?: boolean };

export default function ScheduleFields({ timezone, hasStarted }: Props) {
  return (
    <>
      <DateTimeField
        name="startsAt"
        label="Starts"
        isLocked={hasStarted}
        hint={hasStarted ? "The hunt has begun." : undefined}
      />
      <DateTimeField
        name="endsAt"
        label="Ends"
        hint={`Times are local to ${timezone?.replaceAll("_", " ") ?? "the location"}.`}
      />
    </>
  );
}
