title: {fr: Gomen besiga, en: Gomen besiga}
aliases: [gomen be siga]
summary:
  fr: Bœuf braisé sous une montagne de feuilles de chou, plat des fêtes dans le Sud.
  en: Beef braised under a mountain of greens, a holiday dish in the south.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
frequency: sometimes
keeps: 3
freezes: true
starch: {side: et-injera-achetee, dish: {fr: Gomen besiga, en: Gomen besiga}, alternatives: [et-injera]}
art: {vessel: clay, plating: beside, base: flatbread, sauce: leafy dark_green gold, toppings: [meat, chilli green]}
ingredients:
  - 700 g beef_on_bone | plat de côtes, en morceaux | short ribs, chopped
  - 2 onion | émincés | sliced
  - 400 ml water
  - 600 g kale | haché | chopped
  - 3 tbsp niter_kibbeh
  - 4 clove garlic | haché | chopped
  - 0.5 tsp cardamom | moulue | ground
  - 2 green_chilli optional
  - 6 injera for_starch
  - salt
steps:
  - fr: Faites dorer le bœuf dans sa propre graisse avec les oignons, 10 min. Versez l’eau et laissez cuire à couvert 1 h à feu doux.
    en: Brown the beef in its own fat with the onions for 10 min. Add the water and cover over low heat for 1 h.
  - fr: Tassez le chou kale sur la viande, salez et poursuivez 25 min.
    en: Pack the kale over the meat, season and carry on for 25 min.
  - fr: Découvrez, ajoutez le niter kibbeh, l’ail, la cardamome et les piments verts fendus, puis faites évaporer 8 min.
    en: Uncover, add the niter kibbeh, garlic, cardamom and slit green chillies, then boil dry for 8 min.
  - fr: Retirez du feu quand les feuilles luisent.
    en: Take off the heat when the leaves glisten.
  - fr: Servez avec les injeras.
    en: Serve with the injera.
    for_starch: true
