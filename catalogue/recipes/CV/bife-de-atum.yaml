title: {fr: Bife de atum, en: Bife de atum}
aliases: [atum de cebolada]
summary:
  fr: Thon frais au vinaigre et à l’ail, poêlé sous des oignons, le dîner courant de Mindelo et de Praia.
  en: Fresh tuna with vinegar and garlic, pan-fried under onions, the usual dinner in Mindelo and Praia.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: plate, plating: beside, base: tubers yellow, sauce: onion gold, toppings: [fish_steak brown, pepper]}
ingredients:
  - 600 g fresh_tuna | en tranches | sliced
  - 3 clove garlic | écrasé | crushed
  - 2 tbsp vinegar
  - 1 tsp paprika
  - 0.5 tsp cumin
  - 900 g potato | en quartiers | quartered
  - 3 tbsp olive_oil
  - 2 onion | en rondelles | in rings
  - 1 red_pepper | en lanières | in strips
  - salt
steps:
  - fr: Frottez le thon d’ail, de vinaigre, de paprika, de cumin et de sel. Mettez les pommes de terre à bouillir 18 min.
    en: Rub the tuna with the garlic, vinegar, paprika, cumin and salt. Put the potatoes on to boil for 18 min.
  - fr: Pendant ce temps, attendrissez les oignons et le poivron 10 min dans l’huile d’olive, puis poussez-les au bord de la poêle.
    en: Meanwhile, soften the onions and red pepper in the olive oil for 10 min, then push them to the edge of the pan.
  - fr: Saisissez le thon 2 min par face à feu vif. Ajoutez sa marinade, ramenez les oignons dessus et laissez bouillir 2 min.
    en: Sear the tuna over high heat for 2 min a side. Add its marinade, draw the onions over it and boil for 2 min.
  - fr: Servez avec les pommes de terre, arrosées du jus.
    en: Serve with the potatoes, moistened with the juices.
