currency: ZAR
# Local currency per reference dollar, by category.
scales: {produce: 24, meat_fish: 19, grains_starch: 19, dairy_eggs: 15.5, spices_condiments: 22, oils: 17, canned_dry: 19, other: 18}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  apple: 26
  beef: 135
  butternut: 16
  cabbage: 10
  carrot: 16
  chicken: 62
  chicken_thigh: 68
  egg: 46
  garlic: 140
  ginger: 95
  green_plantain: 50
  kidney_beans: 46
  lamb: 185
  maize_flour: 14
  milk: 18
  minced_beef: 125
  okra: 65
  onion: 18
  peanut_paste: 100
  plantain: 50
  potato: 16
  prawns: 260
  rice: 22
  ripe_plantain: 50
  samp: 18
  sliced_bread: 27
  sugar: 26
  tomato: 27
  vegetable_oil: 39
  wheat_flour: 16
  wholemeal_bread: 28
  yam: 70
