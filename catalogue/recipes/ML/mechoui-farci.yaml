title: {fr: Méchoui farci de Tombouctou, en: Timbuktu stuffed mechoui}
summary:
  fr: Le mouton farci de couscous des grandes réceptions du Nord, ramené à une épaule pour le four de la maison.
  en: The couscous-stuffed sheep of great northern receptions, scaled down to a shoulder for a home oven.
type: main
meals: [lunch, dinner]
servings: 8
minutes: 220
festive: true
frequency: rare
occasions: [ceremony, eid_adha]
keeps: 2
art: {vessel: enamel, plating: crown, base: couscous gold, toppings: [chop, date, onion caramel]}
ingredients:
  - 1.7 kg lamb_shoulder | désossée en poche | boned to make a pocket
  - 560 g couscous
  - 3 onion | hachés | chopped
  - 3 tbsp ghee
  - 12 dates | en morceaux | chopped
  - 4 clove garlic | pilé | pounded
  - 1 tbsp cumin
  - 1 tsp cinnamon
  - 1 tsp black_pepper
  - salt
steps:
  - fr: Couvrez le couscous de son volume d’eau bouillante salée. Faites fondre les oignons 10 min dans la moitié du ghee et incorporez-les à la semoule avec les dattes et la cannelle.
    en: Cover the couscous with its own volume of boiling salted water. Soften the onions in half the ghee for 10 min and mix them in with the dates and cinnamon.
  - fr: Remplissez l’épaule d’agneau d’autant de farce qu’elle peut en contenir et ficelez-la. Gardez le couscous restant au réfrigérateur. Enduisez la viande du reste de ghee, d’ail, de cumin, de poivre et de sel.
    en: Fill the lamb shoulder with as much stuffing as it holds and tie it. Keep the remaining couscous in the fridge. Smear the meat with the remaining ghee, the garlic, cumin, pepper and salt.
  - fr: Cuisez-la 2 h 30 en cocotte fermée au four préchauffé à 160 °C avec un fond d’eau, puis 20 min découverte à 220 °C.
    en: Bake in a closed casserole with a little water in a preheated oven at 160 °C for 2 h 30, then uncovered at 220 °C for 20 min.
  - fr: Réchauffez le couscous restant 10 min à la vapeur, arrosez-le de jus dégraissé et ouvrez la viande dessus.
    en: Steam the remaining couscous for 10 min, moisten it with the skimmed juices and break the meat open on top.
