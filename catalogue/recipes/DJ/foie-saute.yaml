title: {fr: Foie sauté du matin, en: Breakfast liver}
aliases: [beer iyo basal]
summary:
  fr: Foie émincé aux oignons et au cumin, mangé tôt avec de la baguette dans les gargotes.
  en: Sliced liver with onions and cumin, eaten early with baguette at street eateries.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: everyday
occasions: [eid_adha]
keeps: 0
goes_with: [dj-the-au-lait]
starch: {side: sn-pain, dish: {fr: Foie sauté du matin, en: Breakfast liver}, alternatives: [so-canjeero-nature, so-kimis]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: onion brown, toppings: [meat dark_brown, lime]}
ingredients:
  - 400 g lamb_liver
  - 2 onion | émincés | sliced
  - 1 green_pepper | émincé | sliced
  - 2 tbsp vegetable_oil
  - 1 tsp cumin
  - 1 lime
  - 1 baguette for_starch
  - salt
steps:
  - fr: Retirez la membrane du foie et taillez-le en lamelles.
    en: Pull the membrane off the liver and cut it into slivers.
  - fr: Faites colorer les oignons et le poivron vert 6 min dans l’huile.
    en: Brown the onions and green pepper in the oil for 6 min.
  - fr: Montez le feu, ajoutez le foie et le cumin, et faites sauter 5 min, jusqu’à ce qu’il ne soit plus rosé à cœur.
    en: Raise the heat, add the liver and cumin, and toss for 5 min, until no longer pink inside.
  - fr: Salez seulement alors et pressez le citron vert.
    en: Only then add salt, and squeeze in the lime.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
