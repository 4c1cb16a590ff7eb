title: {fr: Kaware, en: Kawareh}
aliases: [shorbet kaware, fattet kaware, كوارع]
summary:
  fr: Pieds de bœuf gélatineux sur du pain trempé de leur bouillon, le souper des abords de la mosquée Al-Hussein.
  en: Gelatinous cow’s feet on bread soaked in their broth, supper around the Al-Hussein mosque.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 250
festive: true
frequency: rare
occasions: [eid_adha]
keeps: 3
freezes: true
starch: {side: eg-pain-baladi, dish: {fr: Kaware, en: Kawareh}, alternatives: [eg-roz-abyad]}
art: {vessel: bowl, plating: pool, sauce: clear cream, toppings: [meat beige, chips tan, lime]}
ingredients:
  - 1.4 kg cow_foot | nettoyé, en tronçons | cleaned, in sections
  - 2 onion
  - 6 cardamom | gousses | pods
  - 3 mastic
  - 8 clove garlic | pilées | crushed
  - 3 tbsp vinegar
  - 2 tbsp ghee
  - 6 pita for_starch | grillés | toasted
  - 2.5 l water
  - salt
steps:
  - fr: Ébouillantez le pied de bœuf 10 min et jetez cette première eau.
    en: Boil the cow foot for 10 min and throw away this first water.
  - fr: Remettez-le dans l’eau propre avec les oignons, la cardamome et le mastic, et cuisez 3 h 45 à petit feu, jusqu’à ce que les os se détachent. Salez et désossez.
    en: Return it to the clean water with the onions, cardamom and mastic and cook for 3 h 45 on low heat, until the bones fall out. Season and bone it.
  - fr: Faites blondir l’ail 2 min dans le ghee, ajoutez le vinaigre et versez dans le bouillon filtré.
    en: Fry the garlic in the ghee for 2 min, add the vinegar and pour into the strained broth.
  - fr: Répartissez la viande dans des bols et noyez-la de bouillon.
    en: Share the meat between bowls and drown it in broth.
  - fr: Cassez le pain pita grillé dans les bols et laissez-le s’imbiber.
    en: Break the toasted pitta into the bowls and let it soak.
    for_starch: true
