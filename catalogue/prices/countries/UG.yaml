currency: UGX
# Local currency per reference dollar, by category.
scales: {produce: 2750, meat_fish: 3050, grains_starch: 3350, dairy_eggs: 3200, spices_condiments: 3500, oils: 3600, canned_dry: 3300, other: 3500}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  avocado: 2300
  banana_leaf: 1000
  beef: 19000
  black_tea: 16000
  cabbage: 1300
  cassava: 1300
  cassava_flour: 2100
  chapati: 8000
  chicken: 14500
  egg: 8200
  finger_millet_flour: 5000
  garlic: 13000
  goat: 21000
  green_banana: 1500
  kidney_beans: 4300
  maize_flour: 2700
  milk: 2300
  onion: 3800
  peanut_flour: 7500
  potato: 2200
  red_onion: 3800
  rice: 4500
  sugar: 4000
  sweet_potato: 1400
  tahini: 14000
  tilapia: 15000
  tomato: 3000
  vegetable_oil: 8800
