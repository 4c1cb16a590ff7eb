title: {fr: Riz aux coquillages du Saloum, en: Saloum shellfish rice}
aliases: [thiébou pagne]
summary:
  fr: Riz au jus des pagnes, les arches ramassées à marée basse dans le Saloum, remplacées ici par des palourdes.
  en: Rice cooked in the liquor of pagne, the ark shells gathered at low tide in the Saloum, with clams standing in.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 1
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [mussel beige, pepper green, lime]}
ingredients:
  - 1.5 kg clams | dégorgées | purged of sand
  - 3 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 1 green_pepper | en dés | diced
  - 3 clove garlic | pilé | pounded
  - 3 tomato | râpées | grated
  - 1 scotch_bonnet optional
  - 500 g broken_rice
  - 1 lime
steps:
  - fr: Ouvrez les palourdes 6 min à feu vif, à couvert, dans un fond d’eau. Jetez celles qui restent fermées, décoquillez les autres et filtrez le jus dans un linge.
    en: Steam the clams open in a covered pan with a little water over high heat for 6 min. Discard any that stay shut, shell the rest and strain the liquor through a cloth.
  - fr: Faites revenir les oignons, le poivron, l’ail et les tomates 10 min dans l’huile.
    en: Fry the onions, green pepper, garlic and tomatoes in the oil for 10 min.
  - fr: Allongez le jus avec de l’eau pour obtenir une fois et demie le volume du riz. Versez-le avec le riz et le piment entier, couvrez et cuisez 18 min à feu doux.
    en: Top up the liquor with water to one and a half times the volume of the rice. Add it with the rice and whole Scotch bonnet, cover and cook on low heat for 18 min.
  - fr: Enfouissez les coquillages dans le riz 3 min pour les réchauffer et servez avec le citron vert.
    en: Bury the clams in the rice for 3 min to heat through and serve with the lime.
