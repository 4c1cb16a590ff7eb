title: {fr: Aubergines au poisson fumé, en: Garden eggs with smoked fish}
summary:
  fr: Aubergines amères pilées dans un bouillon de poisson fumé, un plat de village mangé avec des taros.
  en: Bitter garden eggs pounded into a smoked fish broth, a village dish eaten with taro.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
freezes: true
starch: {side: ga-taros-bouillis, dish: {fr: Aubergines au poisson fumé, en: Garden eggs with smoked fish}, alternatives: [cm-baton-de-manioc, cm-plantains-verts-bouillis]}
art: {vessel: calabash, plating: beside, base: tubers grey, sauce: chunky khaki, toppings: [smoked_fish, aubergine light_green]}
ingredients:
  - 9 african_aubergine
  - 300 g smoked_fish | sans arêtes | boned
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional
  - 2 tbsp palm_oil
  - 600 ml water
  - 1 kg taro for_starch
  - salt
steps:
  - fr: Cuisez les aubergines fendues, l’oignon et le piment 20 min dans l’eau mesurée.
    en: Cook the split aubergines, onion and Scotch bonnet for 20 min in the measured water.
  - fr: Pendant ce temps, épluchez les taros avec des gants et laissez-les bouillir 30 min, jusqu’à ce qu’ils soient tout à fait tendres. Égouttez-les pour les servir sous la sauce.
    en: Meanwhile, peel the taro with gloves on and boil for 30 min, until completely tender. Drain it to serve under the sauce.
    for_starch: true
  - fr: Ôtez le piment et pilez grossièrement les légumes dans leur bouillon.
    en: Remove the Scotch bonnet and roughly pound the vegetables in their broth.
  - fr: Ajoutez le poisson fumé en filets, l’huile de palme et du sel. Laissez épaissir 12 min.
    en: Add the filleted smoked fish, palm oil and salt. Thicken for 12 min.
