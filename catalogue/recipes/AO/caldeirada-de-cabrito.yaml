title: {fr: Caldeirada de cabrito, en: Caldeirada de cabrito}
aliases: [ragoût de chevreau, Angolan goat stew]
summary:
  fr: Chevreau, pommes de terre et poivrons étagés dans la marmite, le plat de la fête de l’Indépendance.
  en: Kid, potatoes and peppers layered in the pot, the dish of Independence Day.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 135
festive: true
frequency: sometimes
occasions: [ceremony, christmas]
keeps: 3
art: {vessel: pot, plating: pool, sauce: chunky rust, toppings: [meat, potato, pepper]}
ingredients:
  - 1.4 kg goat | en morceaux | in pieces
  - 1.4 kg potato | en rondelles épaisses | thickly sliced
  - 3 onion | en rondelles | in rings
  - 4 tomato | en tranches | sliced
  - 2 green_pepper | en lanières | in strips
  - 6 clove garlic | écrasé | crushed
  - 2 bay_leaf
  - 2 bird_chilli optional
  - 200 ml white_wine
  - 5 tbsp vegetable_oil
  - 500 ml water
  - salt
steps:
  - fr: Dorez la viande de chèvre 12 min dans l’huile. Ajoutez l’ail, le laurier, les piments et du sel.
    en: Brown the goat in the oil for 12 min. Add the garlic, bay leaves, chillies and salt.
  - fr: Versez le vin blanc et l’eau, couvrez et laissez cuire 1 h 10 à feu doux.
    en: Pour in the white wine and water, cover and cook on low heat for 1 h 10.
  - fr: Étagez sur la viande les oignons, les pommes de terre, les poivrons et les tomates, en salant un peu chaque couche.
    en: Layer the onions, potatoes, green peppers and tomatoes over the meat, salting each layer lightly.
  - fr: Refermez pour 35 min, en secouant la marmite de temps à autre, jusqu’à ce que les pommes de terre commencent à se défaire.
    en: Close again for 35 min, shaking the pot from time to time, until the potatoes begin to crumble.
