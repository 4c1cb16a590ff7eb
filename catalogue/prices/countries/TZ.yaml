currency: TZS
# Local currency per reference dollar, by category.
scales: {produce: 2050, meat_fish: 2050, grains_starch: 2250, dairy_eggs: 2500, spices_condiments: 2350, oils: 2450, canned_dry: 2300, other: 2400}
# Model-written estimates, per kilogram as bought, where the scaled reference would be far off.
estimated_on: 2027-01
estimates:
  amaranth_leaves: 1500
  beef: 12500
  beef_on_bone: 11000
  black_tea: 14000
  cabbage: 1000
  cardamom: 55000
  cassava: 1100
  chapati: 5500
  chicken: 9500
  coconut_milk: 5500
  egg: 7000
  garlic: 8000
  green_banana: 1400
  kidney_beans: 3300
  maize_flour: 1700
  milk: 2600
  onion: 2000
  potato: 1400
  rice: 2700
  sugar: 3000
  tilapia: 10000
  tomato: 1900
  vegetable_oil: 6000
  wheat_flour: 2000
