currency: TND
# Local currency per reference dollar, by category.
scales: {produce: 2.3, meat_fish: 5.2, grains_starch: 2.4, dairy_eggs: 3, spices_condiments: 3, oils: 2.9, canned_dry: 3.5, other: 3}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  baguette: 0.9
  beef: 45
  bread: 0.9
  carrot: 1.5
  chicken: 9
  chicken_breast: 18
  chicken_thigh: 10
  coarse_semolina: 0.85
  couscous: 1
  egg: 6.5
  fine_semolina: 0.85
  garlic: 13
  green_chilli: 3
  green_pepper: 2.9
  harissa: 9
  lamb: 56
  macaroni: 1
  milk: 1.4
  olive_oil: 15
  onion: 1.7
  pasta: 1
  potato: 1.9
  round_bread: 1.3
  sardine: 7
  spaghetti: 1
  sugar: 1.5
  tomato: 1.9
  tomato_paste: 5.5
  vegetable_oil: 5
  wheat_flour: 0.9
