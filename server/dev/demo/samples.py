"""Generates the samples of an interval workout: warm-up, efforts with recoveries, cool-down."""

from dataclasses import dataclass
from random import Random

from homestretch.workouts.schemas import Equipment, Sample

RESTING_HR = 78


@dataclass(frozen=True)
class MachineModel:
    """Speed in m/s is `(power / drag) ** (1 / 3)`. The other values hold at intensity 1."""

    power_w: float
    drag: float
    cadence: float
    resistance: int


MACHINE_MODELS = {
    Equipment.BIKE: MachineModel(power_w=175, drag=0.31, cadence=88, resistance=14),
    Equipment.ROWER: MachineModel(power_w=155, drag=2.8, cadence=26, resistance=6),
    Equipment.SKI: MachineModel(power_w=130, drag=2.8, cadence=38, resistance=5),
    Equipment.ELLIPTICAL: MachineModel(power_w=140, drag=7.5, cadence=132, resistance=10),
}


def generate_intensities(random: Random, duration_sec: int) -> list[float]:
    """Return one target per second, where 1 is the effort that can be held for an hour."""
    effort_sec, recovery_sec, effort = random.choice(
        [(60, 90, 1.35), (120, 90, 1.2), (180, 120, 1.12), (300, 90, 1.02)]
    )
    warm_up_sec, cool_down_sec = duration_sec // 6, duration_sec // 9
    interval_sec = duration_sec - warm_up_sec - cool_down_sec
    return [
        *(0.5 + 0.3 * t / warm_up_sec for t in range(warm_up_sec)),
        *(
            effort if t % (effort_sec + recovery_sec) < effort_sec else 0.64
            for t in range(interval_sec)
        ),
        *(0.62 - 0.2 * t / cool_down_sec for t in range(cool_down_sec)),
    ]


def generate_heart_rates(intensities: list[float]) -> list[int]:
    """Heart rate lags the effort by about half a minute, and drifts upward."""
    heart_rates = []
    heart_rate = float(RESTING_HR)
    for t, intensity in enumerate(intensities):
        heart_rate += (RESTING_HR + 70 * intensity + t / 300 - heart_rate) / 30
        heart_rates.append(round(heart_rate))
    return heart_rates


def generate_cardio_samples(
    random: Random, equipment: Equipment, duration_sec: int, fitness: float
) -> list[Sample]:
    """`fitness` scales power; 1 is an average member."""
    model = MACHINE_MODELS[equipment]
    intensities = generate_intensities(random, duration_sec)
    heart_rates = generate_heart_rates(intensities)
    samples: list[Sample] = []
    output = intensities[0]
    for t, intensity in enumerate(intensities):
        output += (intensity - output) / 5 + (random.random() - 0.5) * 0.05
        power_w = model.power_w * fitness * output
        samples.append(
            {
                "t": t,
                "speed": round((power_w / model.drag) ** (1 / 3), 2),
                "cadence": round(model.cadence * (0.72 + 0.28 * output)),
                "power": round(power_w),
                "hr": heart_rates[t],
                "resistance": round(model.resistance * intensity),
            }
        )
    return samples


def generate_strength_samples(duration_sec: int, set_count: int) -> list[Sample]:
    cycle_sec = duration_sec // set_count
    intensities = [1.0 if t % cycle_sec < 40 else 0.3 for t in range(duration_sec)]
    return [{"t": t, "hr": hr} for t, hr in enumerate(generate_heart_rates(intensities))]
