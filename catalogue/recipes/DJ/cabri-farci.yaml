title: {fr: Cabri rôti sur son riz, en: Roast kid on rice}
aliases: [cabri farci]
summary:
  fr: Le cabri farci des grandes occasions, ramené ici à une épaule rôtie dont le jus cuit le riz aux raisins.
  en: The stuffed kid of great occasions, scaled down here to a roast shoulder whose juices cook the raisin rice.
type: main
meals: [lunch]
servings: 6
minutes: 200
festive: true
frequency: rare
occasions: [ceremony, eid_adha]
keeps: 1
goes_with: [so-basbaas]
art: {vessel: enamel, plating: crown, base: rice gold, toppings: [chop, raisin, onion gold]}
ingredients:
  - 1.6 kg goat | épaule ou gigot | shoulder or leg
  - 6 clove garlic | pilé | crushed
  - 2 tbsp xawaash
  - 2 tsp salt
  - 3 tbsp ghee | fondu | melted
  - 3 onion | émincés | sliced
  - 500 ml water
  - 500 g basmati_rice
  - 60 g raisins optional
steps:
  - fr: Entaillez la viande de chèvre et massez-la avec l’ail, le xawaash, le sel et le ghee.
    en: Slash the goat and massage it with the garlic, xawaash, salt and ghee.
  - fr: Couchez-la sur les oignons dans un plat profond, versez l’eau à côté et fermez de papier d’aluminium. Enfournez 2 h 30 à 170 °C (four préchauffé), jusqu’à ce que l’os bouge.
    en: Lay it on the onions in a deep dish, pour the water beside it and seal with foil. Bake in a preheated oven at 170 °C for 2 h 30, until the bone is loose.
  - fr: Transvasez le jus et les oignons dans une casserole. Ajoutez le riz lavé, les raisins secs et de l’eau pour dépasser le riz d’un doigt ; cuisez 18 min à couvert, à feu doux.
    en: Pour the juices and onions into a saucepan. Add the washed rice, the raisins and water to stand a finger above the rice; cook gently, covered, for 18 min.
  - fr: Pendant ce temps, faites croustiller la viande 15 min à 230 °C, sans le papier. Posez-la sur le riz.
    en: Meanwhile, crisp the meat at 230 °C for 15 min, without the foil. Set it on the rice.
