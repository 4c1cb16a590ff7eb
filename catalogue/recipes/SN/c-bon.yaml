title: {fr: C’est bon, en: C’est bon}
aliases: [c bon, cébon, thiébou diola]
summary:
  fr: Assiette casamançaise de riz blanc, poisson grillé, oseille battue et fruits de mer à l’huile de palme.
  en: A Casamance platter of white rice, grilled fish, whipped sorrel and seafood in palm oil.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 1
goes_with: [sn-bissap]
art: {vessel: clay, plating: crown, base: rice, toppings: [fish, prawn, leaves, lime]}
ingredients:
  - 800 g bonga | écaillée et vidée | scaled and gutted
  - 3 clove garlic | pilé | pounded
  - 2 lime
  - 500 g broken_rice
  - 150 g sorrel_leaves
  - 5 okra
  - 4 tbsp palm_oil
  - 2 onion | hachés | chopped
  - 2 tbsp soumbala
  - 0.5 scotch_bonnet optional | haché | chopped
  - 200 g prawns | décortiquées | peeled
  - salt
steps:
  - fr: Striez les ethmaloses d’entailles serrées et assaisonnez-les d’ail, de sel et de la moitié du jus des citrons verts.
    en: Score the bonga closely and season them with the garlic, salt and half the lime juice.
  - fr: Mettez le riz dans une fois et demie son volume d’eau bouillante, posez l’oseille et les gombos dessus et laissez cuire à couvert 20 min à feu doux.
    en: Put the rice in one and a half times its volume of boiling water, lay the sorrel and okra on top and cook, covered, for 20 min on low heat.
  - fr: Pendant ce temps, faites fondre les oignons 10 min dans l’huile de palme avec le soumbala pilé et le piment. Ajoutez les crevettes et le reste du jus, et laissez cuire 5 min.
    en: Meanwhile, soften the onions in the palm oil for 10 min with the pounded locust beans and Scotch bonnet. Add the prawns and remaining juice, and cook for 5 min.
  - fr: Grillez le poisson 7 min de chaque côté sur des braises ou sous le gril, jusqu’à ce que la peau cloque et que la chair se détache de l’arête.
    en: Cook the fish over embers or under the grill for 7 min on each side, until the skin blisters and the flesh comes away from the bone.
  - fr: Récupérez l’oseille et les gombos et fouettez-les avec du sel. Servez le riz avec le poisson et les deux sauces, la verte et la rouge.
    en: Lift off the sorrel and okra and whip them with salt. Serve the rice with the fish and both sauces, the green and the red.
