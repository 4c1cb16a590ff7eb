title: {fr: Foies de volaille aux oignons, en: Chicken livers with onions}
aliases: [chiropa, zviropa, isibindi]
summary:
  fr: Foies de poulet sautés avec beaucoup d’oignon, une viande bon marché qui cuit plus vite que le sadza.
  en: Chicken livers fried with plenty of onion, a cheap meat that cooks faster than the sadza.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
goes_with: [zw-muriwo]
starch: {side: zw-sadza, dish: {fr: Foies de volaille aux oignons, en: Chicken livers with onions}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: onion brown, toppings: [meat dark_brown]}
ingredients:
  - 500 g chicken_liver
  - 3 tbsp vegetable_oil
  - 3 onion | en anneaux | in rings
  - 1 tsp paprika
  - 2 tomato | râpées | grated
  - 0.5 tsp chilli_powder optional
  - 1.1 l water for_starch | pour le sadza | for the sadza
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Parez les foies de volaille, séparez les lobes et séchez-les. Faites blondir les oignons 6 min dans l’huile.
    en: Trim the chicken livers, part the lobes and dry them. Cook the onions in the oil for 6 min, until golden.
  - fr: Montez le feu, ajoutez les foies, le paprika et le piment, et saisissez 4 min.
    en: Raise the heat, add the livers, paprika and chilli, and sear for 4 min.
  - fr: Ajoutez les tomates et du sel, et laissez mijoter 8 min, jusqu’à ce que les foies ne soient plus rosés au centre.
    en: Add the tomatoes and salt, and simmer for 8 min, until the livers are no longer pink in the centre.
  - fr: Pendant ce temps, cuisez en bouillie un tiers de la farine de maïs dans l’eau, 14 min, et battez-y le reste pour un sadza ferme.
    en: Meanwhile, cook a third of the maize flour to a porridge in the water, 14 min, and beat in the rest for a firm sadza.
    for_starch: true
