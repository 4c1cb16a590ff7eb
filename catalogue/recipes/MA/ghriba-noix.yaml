title: {fr: Ghriba aux noix, en: Walnut ghriba}
aliases: [ghriba del guergaa, غريبة الكركاع]
summary:
  fr: Macarons fondants sans farine aux noix de l’Atlas, réservés aux fiançailles et aux fêtes.
  en: Fudgy flourless macaroons of Atlas walnuts, kept for engagements and feasts.
type: dessert
servings: 8
minutes: 40
frequency: sometimes
occasions: [eid_fitr, ceremony]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pile, toppings: [biscuit brown], finish: sugar}
ingredients:
  - 280 g walnuts
  - 100 g icing_sugar
  - 1 egg | blanc et jaune séparés | separated
  - 2 tbsp apricot_jam
  - 0.5 tsp cinnamon
  - 15 g butter | mou | soft
steps:
  - fr: Gardez les plus beaux cerneaux et hachez finement les autres noix, sans aller jusqu’à la pâte.
    en: Save the best halves and chop the other walnuts finely, stopping short of a paste.
  - fr: Liez-les avec le jaune d’œuf, la confiture, le beurre, la cannelle et les deux tiers du sucre glace.
    en: Bind them with the egg yolk, jam, butter, cinnamon and two thirds of the icing sugar.
  - fr: Formez des billes, passez-les dans le blanc battu puis dans le reste du sucre et enfoncez un cerneau sur chacune.
    en: Shape small balls, roll them in the beaten white and then the remaining sugar, and press a walnut half into each.
  - fr: Cuisez 11 min au four préchauffé à 175 °C et laissez raffermir 10 min sur la plaque.
    en: Bake in a preheated oven at 175 °C for 11 min and let them firm up on the tray for 10 min.
