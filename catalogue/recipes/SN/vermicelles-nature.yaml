title: {fr: Vermicelles vapeur, en: Steamed vermicelli}
summary:
  fr: Des vermicelles fins cuits à la vapeur, qui remplacent le riz sous une sauce aux oignons.
  en: Fine vermicelli cooked in steam, served instead of rice under an onion sauce.
type: side
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
art: {vessel: enamel, plating: pool, base: noodles gold}
ingredients:
  - 350 g vermicelli | fins, courts | fine and short
  - 1 tbsp vegetable_oil
  - 350 ml water
  - 0.5 tsp salt
steps:
  - fr: Enrobez les vermicelles d’huile du bout des doigts et mettez-les 15 min dans le haut d’un couscoussier.
    en: Coat the vermicelli in the oil with your fingertips and put them in the top of a steamer for 15 min.
  - fr: Versez-les dans un saladier, arrosez-les de l’eau chaude salée et laissez-les la boire 5 min.
    en: Tip them into a bowl, pour on the water, hot and salted, and let them soak it up for 5 min.
  - fr: Rendez-les à la vapeur 15 min, jusqu’à ce qu’ils soient souples, puis séparez-les à la fourchette.
    en: Steam them again for 15 min, until supple, then loosen them with a fork.
