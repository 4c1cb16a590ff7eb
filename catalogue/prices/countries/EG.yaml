currency: EGP
# Local currency per reference dollar, by category.
scales: {produce: 26, meat_fish: 62, grains_starch: 42, dairy_eggs: 40, spices_condiments: 42, oils: 42, canned_dry: 46, other: 42}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  beef: 430
  chicken: 125
  chicken_breast: 235
  chicken_thigh: 125
  dried_broad_beans: 58
  egg: 88
  feta: 170
  ghee: 340
  green_chilli: 32
  green_pepper: 27
  lamb: 460
  macaroni: 38
  milk: 44
  minced_beef: 400
  okra: 60
  onion: 16
  pasta: 38
  pita: 28
  potato: 17
  red_lentils: 65
  rice: 34
  rocket: 35
  short_grain_rice: 33
  sugar: 34
  tahini: 200
  tilapia: 95
  tomato: 19
  vegetable_oil: 85
  vinegar: 25
  wheat_flour: 26
