title: {fr: Soya de bœuf, en: Beef soya skewers}
aliases: [soya, brochettes de soya]
summary:
  fr: Fines brochettes de bœuf à l’ail et au pèbè, trempées dans le piment sec à la sortie des bars.
  en: Thin beef skewers with garlic and calabash nutmeg, dipped in dry pepper mix outside the bars at night.
type: snack
servings: 4
minutes: 55
frequency: sometimes
keeps: 1
goes_with: [cm-plantains-tapes, cm-baton-de-manioc]
art: {vessel: board, plating: pile, toppings: [skewer, onion], finish: spice}
ingredients:
  - 500 g beef_steak | un peu gras | with some fat
  - 3 clove garlic
  - 2 calabash_nutmeg
  - 0.5 tsp white_pepper
  - 1 stock_cube
  - 2 tbsp vegetable_oil
  - 2 tbsp suya_spice optional | kankan | kankan
  - 1 onion
steps:
  - fr: Détaillez le bœuf en petites lamelles et enfilez-les sur des piques mouillées, en glissant un bout de gras au milieu.
    en: Cut the beef into small thin strips and thread on wet sticks, slipping a bit of fat in the middle.
  - fr: Pilez l’ail, le pèbè, le poivre blanc et le cube, délayez avec l’huile et badigeonnez les brochettes. Attendez 30 min.
    en: Pound the garlic, calabash nutmeg, white pepper and stock cube, loosen with the oil and brush over the skewers. Wait 30 min.
  - fr: Grillez 8 min sur des braises vives en retournant souvent, jusqu’à ce que le gras croustille.
    en: Grill for 8 min over hot coals, turning often, until the fat crisps.
  - fr: Servez sur du papier avec l’oignon cru émincé et un petit tas d’épices à suya où tremper chaque bouchée.
    en: Serve on paper with the sliced raw onion and a little heap of suya spice for dipping each bite.
