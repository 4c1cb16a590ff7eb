currency: DZD
# Local currency per reference dollar, by category.
scales: {produce: 135, meat_fish: 290, grains_starch: 125, dairy_eggs: 150, spices_condiments: 160, oils: 140, canned_dry: 190, other: 160}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  baguette: 55
  banana: 420
  beef: 2100
  bread: 65
  carrot: 90
  chicken: 470
  chicken_breast: 900
  chicken_thigh: 480
  coarse_semolina: 65
  couscous: 160
  dates: 500
  egg: 330
  fine_semolina: 65
  garlic: 600
  green_chilli: 170
  green_pepper: 150
  lamb: 2800
  lamb_shoulder: 2800
  milk: 60
  olive_oil: 1150
  onion: 65
  pasta: 140
  potato: 80
  rice: 180
  round_bread: 110
  sardine: 800
  sugar: 95
  tomato: 115
  vegetable_oil: 140
  wheat_flour: 60
