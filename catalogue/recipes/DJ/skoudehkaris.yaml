title: {fr: Skoudehkaris, en: Skoudehkaris}
aliases: [skudahkharis, riz djiboutien]
summary:
  fr: Riz cuit dans un ragoût d’agneau à la cardamome, le plat national des vendredis et de l’Aïd.
  en: Rice cooked in a lamb and cardamom stew, the national dish for Fridays and Eid.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
festive: true
frequency: everyday
occasions: [friday, eid_fitr, eid_adha, ceremony]
keeps: 1
freezes: true
goes_with: [so-basbaas]
art: {vessel: enamel, plating: crown, base: rice rust, toppings: [meat, tomato], finish: herbs}
ingredients:
  - 500 g boneless_lamb | en cubes | cubed
  - 2 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 3 clove garlic | pilé | crushed
  - 2 tsp cumin
  - 6 cardamom | gousses | pods
  - 0.5 tsp cinnamon
  - 4 tomato | concassées | chopped
  - 850 ml water
  - 340 g basmati_rice
  - salt
steps:
  - fr: Faites roussir l’agneau et les oignons dans l’huile, 12 min à feu vif.
    en: Brown the lamb and onions well in the oil, 12 min over high heat.
  - fr: Ajoutez l’ail, le cumin, la cardamome fendue, la cannelle et les tomates ; laissez-les fondre 5 min.
    en: Add the garlic, cumin, split cardamom, cinnamon and tomatoes; let them break down for 5 min.
  - fr: Versez l’eau, salez et laissez cuire à couvert 45 min à feu doux, jusqu’à ce que la viande soit presque tendre.
    en: Pour in the water, season and cook, covered, for 45 min over low heat, until the meat is almost tender.
  - fr: Incorporez le riz rincé, que le liquide doit dépasser d’un doigt. Cuisez 18 min à couvert sur feu très doux et laissez reposer 5 min.
    en: Stir in the rinsed rice; the liquid should stand a finger above it. Cook, covered, over very low heat for 18 min and rest for 5 min.
