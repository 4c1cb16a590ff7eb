title: {fr: Lham mhammer, en: Lamb mhammer}
aliases: [lham mhamer, l’ham m’hammar, agneau mhammer, لحم محمر]
summary:
  fr: Épaule d’agneau braisée au paprika et au cumin puis dorée au four, pour l’Aïd et les grandes réunions de famille.
  en: Lamb shoulder braised with paprika and cumin, then browned in the oven, for Eid and big family gatherings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 165
festive: true
frequency: sometimes
occasions: [eid_adha, ceremony]
keeps: 3
freezes: true
goes_with: [ma-zaalouk, ma-taktouka]
starch: {side: ma-pain-rond, dish: {fr: Lham mhammer, en: Lamb mhammer}, alternatives: [ma-khobz, dz-baguette]}
advance:
  hours: 6
  fr: Frottez l’épaule d’agneau avec l’ail, le cumin, le gingembre, le safran, du sel et les deux tiers du paprika. Couvrez et réservez au réfrigérateur.
  en: Rub the lamb shoulder with the garlic, cumin, ginger, saffron, salt and two thirds of the paprika. Cover and refrigerate.
art: {vessel: plate, plating: pool, sauce: onion rust gold, toppings: [chop caramel, almond]}
ingredients:
  - 1.5 kg lamb_shoulder | en très gros morceaux | in very large pieces
  - 5 onion | hachés fin | finely chopped
  - 5 clove garlic | écrasé | crushed
  - 1.5 tbsp paprika
  - 2 tsp cumin
  - 1 tsp ground_ginger
  - 2 pinch saffron
  - 2 tbsp vegetable_oil
  - 1 tbsp smen
  - 60 g almonds optional | mondées | blanched
  - 600 ml water
  - 500 g round_bread for_starch
  - salt
steps:
  - fr: Dans une grande cocotte, faites blondir les amandes 3 min dans l’huile et retirez-les. Mettez à leur place les oignons et la viande et faites revenir 10 min à feu moyen.
    en: In a large casserole, fry the almonds in the oil for 3 min until pale gold and remove them. Put in the onions and meat and fry over medium heat for 10 min.
  - fr: "Versez l’eau le long de la paroi, couvrez et braisez 1 h 45 à feu doux : la viande doit être tendre, mais tenir encore à l’os."
    en: Pour the water down the side, cover and braise over low heat for 1 h 45; the meat should be tender but still hold to the bone.
  - fr: Posez les morceaux dans un plat à four. Faites réduire la sauce 25 min en remuant, jusqu’à ce que les oignons forment une compote rousse.
    en: Move the pieces to a roasting tin. Reduce the sauce for 25 min, stirring, until the onions cook down to a reddish jam.
  - fr: Pendant ce temps, enduisez la viande du smen mêlé au reste de paprika et rôtissez-la 15 min au four préchauffé à 220 °C, jusqu’à ce qu’elle soit cuivrée.
    en: Meanwhile, coat the meat in the smen mixed with the remaining paprika and roast for 15 min in an oven preheated to 220 °C, until copper-coloured.
  - fr: Dressez-la sur les oignons et parsemez des amandes.
    en: Set it on the onions and scatter with the almonds.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
