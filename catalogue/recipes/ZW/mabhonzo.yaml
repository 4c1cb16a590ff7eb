title: {fr: Mabhonzo, en: Mabhonzo}
aliases: [beef bones, os de bœuf au chou]
summary:
  fr: Des os charnus mijotés pour leur jus, avec du chou, quand on veut le goût de la viande sans son prix.
  en: Meaty bones stewed for their gravy, with cabbage, when you want the taste of meat without the price.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 150
frequency: everyday
keeps: 3
freezes: true
starch: {side: zw-sadza, dish: {fr: Mabhonzo, en: Mabhonzo}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: clear brown, toppings: [chop, cabbage]}
ingredients:
  - 900 g beef_on_bone | os charnus, sciés | meaty bones, sawn small
  - 1.1 l water
  - 1 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 1 tsp paprika
  - 350 g cabbage | en lanières | shredded
  - 1.1 l water for_starch | pour le sadza | for the sadza
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Rincez le bœuf pour ôter les esquilles et laissez-le frémir 1 h 50 à couvert dans l’eau salée.
    en: Rinse the beef free of splinters and simmer it in the salted water, covered, for 1 h 50.
  - fr: Passez le jus dans un bol. Faites rissoler les os 6 min dans l’huile avec l’oignon et le paprika.
    en: Strain the liquid into a bowl. Brown the bones in the oil with the onion and paprika for 6 min.
  - fr: Ajoutez les tomates et le jus, faites réduire 15 min, puis cuisez-y le chou 7 min.
    en: Add the tomatoes and the liquid, reduce for 15 min, then cook the cabbage in it for 7 min.
  - fr: Pendant ce temps, délayez un tiers de la farine de maïs, versez dessus l’eau bouillante et laissez cuire 15 min avant de finir le sadza avec le reste.
    en: Meanwhile, mix a third of the maize flour with a little cold water, pour on the boiling water and cook for 15 min before finishing the sadza with the rest.
    for_starch: true
