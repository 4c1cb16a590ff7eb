title: {fr: Aubergines au poisson fumé, en: Garden eggs with smoked fish}
summary:
  fr: Aubergines amères pilées dans un bouillon de poisson fumé, un plat de village mangé avec des taros.
  en: Bitter garden eggs pounded into a smoked fish broth, a village dish eaten with taro.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
art: {vessel: calabash, plating: beside, base: tubers grey, sauce: chunky khaki, toppings: [smoked_fish, aubergine light_green]}
ingredients:
  - 9 african_aubergine
  - 300 g smoked_fish | sans arêtes | boned
  - 1 onion | haché | chopped
  - 1 scotch_bonnet
  - 2 tbsp palm_oil
  - 600 ml water
  - 1 kg taro
  - salt
steps:
  - fr: Épluchez les taros avec des gants et laissez-les bouillir 30 min, jusqu’à ce qu’ils soient tout à fait tendres.
    en: Peel the taro with gloves on and boil for 30 min, until completely tender.
  - fr: Pendant ce temps, cuisez les aubergines fendues, l’oignon et le piment 20 min dans l’eau mesurée.
    en: Meanwhile, cook the split aubergines, onion and Scotch bonnet for 20 min in the measured water.
  - fr: Ôtez le piment et pilez grossièrement les légumes dans leur bouillon.
    en: Remove the Scotch bonnet and roughly pound the vegetables in their broth.
  - fr: Ajoutez le poisson fumé en filets, l’huile de palme et du sel. Laissez épaissir 12 min et servez sur les taros.
    en: Add the filleted smoked fish, palm oil and salt. Thicken for 12 min and serve over the taro.
