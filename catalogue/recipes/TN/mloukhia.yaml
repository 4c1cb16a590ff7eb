title: {fr: Mloukhia tunisienne, en: Tunisian mloukhia}
aliases: [mloukhiya, mlou5ia, ملوخية]
summary:
  fr: Bœuf dans une sauce presque noire de corète en poudre, mijotée des heures pour le nouvel an de l’hégire.
  en: Beef in a near-black sauce of powdered jute leaf, simmered for hours for the Islamic new year.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 330
festive: true
frequency: sometimes
occasions: [eid_fitr]
keeps: 4
freezes: true
starch: {side: dz-baguette, dish: {fr: Mloukhia tunisienne, en: Tunisian mloukhia}, alternatives: [ma-pain-rond]}
art: {vessel: plate, plating: beside, base: baguette, sauce: smooth dark_green khaki, toppings: [meat dark_brown]}
ingredients:
  - 100 g dried_jute_leaves | en poudre fine | finely powdered
  - 800 g beef | en gros morceaux | in large pieces
  - 140 ml olive_oil
  - 6 clove garlic | pilé | pounded
  - 1.5 tbsp tabil
  - 2 tsp harissa optional
  - 3 bay_leaf
  - 2.2 l water | bouillante | boiling
  - 2 baguette for_starch
  - salt
steps:
  - fr: Enrobez le bœuf d’ail, de tabil, de harissa et de sel et rangez-le au réfrigérateur.
    en: Coat the beef in the garlic, tabil, harissa and salt and put it in the fridge.
  - fr: Dans une marmite haute, délayez la corète dans l’huile froide et chauffez 3 min à feu doux. Versez l’eau peu à peu en fouettant, en prenant garde aux éclaboussures.
    en: In a tall pot, stir the jute leaf powder into the cold oil and warm gently for 3 min. Whisk in the water little by little, minding the splashes.
  - fr: "Ajoutez le laurier et laissez cuire 2 h 30 à tout petit feu, à demi couvert : la sauce cesse d’être filante."
    en: Add the bay leaves and cook, half covered, over the lowest heat for 2 h 30; the sauce stops being slimy.
  - fr: Plongez-y la viande et poursuivez 2 h 30 en remuant parfois, jusqu’à ce qu’une huile sombre couvre la surface.
    en: Drop in the meat and continue for 2 h 30, stirring occasionally, until dark oil covers the surface.
  - fr: Servez en assiettes creuses.
    en: Serve in soup plates.
  - fr: Saucez avec la baguette.
    en: Scoop it up with the baguette.
    for_starch: true
