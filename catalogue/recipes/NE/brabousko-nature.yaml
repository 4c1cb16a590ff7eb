title: {fr: Brabousko, en: Brabousko}
aliases: [burabusko]
summary:
  fr: Les brisures de mil de l’est du Niger, cuites en grains comme un gros couscous.
  en: The cracked millet of eastern Niger, cooked to loose grains like a coarse couscous.
type: side
servings: 4
minutes: 40
frequency: regional
keeps: 2
art: {vessel: calabash, plating: pool, base: couscous beige}
ingredients:
  - 340 g millet_grits
  - 700 ml water
  - 1 tbsp vegetable_oil
  - 0.5 tsp salt
steps:
  - fr: Lavez les brisures de mil pour en chasser le sable. Mettez l’eau à bouillir avec l’huile et le sel.
    en: Wash the millet grits to get rid of any sand. Put the water on to boil with the oil and salt.
  - fr: Ajoutez le mil, fermez bien et laissez-le gonfler 30 min à tout petit feu. Émiettez-le à la fourchette quand il est tendre.
    en: Add the millet, cover tightly and let it swell on very low heat for 30 min. Crumble it with a fork once tender.
