title: {fr: Aprapransa, en: Aprapransa}
aliases: [akplijii, apapransa]
summary:
  fr: Farine de maïs grillée tournée dans une soupe de palme et ornée de crabes, pour les mariages traditionnels.
  en: Roasted maize flour stirred into palm soup and adorned with crabs, for traditional weddings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 75
festive: true
frequency: rare
occasions: [ceremony]
keeps: 1
art: {vessel: clay, plating: crown, base: mash rust, toppings: [crab, beans, onion]}
ingredients:
  - 420 g maize_flour
  - 450 g palm_nut_pulp
  - 4 crab | nettoyés | cleaned
  - 200 g smoked_fish | effeuillé, sans arêtes | flaked, bones removed
  - 1 tin tinned_kidney_beans
  - 3 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 1.6 l water
  - salt
steps:
  - fr: Faites une soupe avec la pulpe de noix de palme, l’eau et les tomates, l’oignon et le piment mixés ; laissez bouillir 25 min.
    en: Make a soup of the palm nut pulp, water and the blended tomatoes, onion and Scotch bonnet; boil for 25 min.
  - fr: Pendant ce temps, torréfiez la farine de maïs 10 min à sec, jusqu’à obtenir une teinte de sable foncé.
    en: Meanwhile, dry-roast the maize flour for 10 min, to the shade of dark sand.
  - fr: Cuisez dans la soupe les crabes, le poisson fumé et les haricots rouges égouttés 15 min. Salez, puis réservez les crabes et une louche de liquide.
    en: Cook the crabs, smoked fish and drained kidney beans in the soup for 15 min. Season, then set aside the crabs and a ladle of liquid.
  - fr: Versez la farine en pluie et tournez 15 min à feu doux, jusqu’à obtenir une pâte souple qui ne colle plus.
    en: Sprinkle in the flour and stir on low for 15 min, to a soft dough that no longer sticks.
  - fr: Moulez, arrosez de la soupe gardée et posez les crabes dessus.
    en: Mould, moisten with the saved soup and set the crabs on top.
