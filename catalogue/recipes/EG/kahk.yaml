title: {fr: Kahk, en: Kahk}
aliases: [kahk el eid, كحك, كعك العيد]
summary:
  fr: Sablés au ghee fourrés de dattes et couverts de sucre glace, préparés en famille pour la fin du ramadan.
  en: Date-filled ghee biscuits under a snow of sugar, made by the whole family for the end of Ramadan.
type: dessert
servings: 12
minutes: 130
festive: true
frequency: sometimes
occasions: [eid_fitr, christmas, easter]
keeps: 7
freezes: true
art: {vessel: clay, plating: pile, toppings: [biscuit white], finish: sugar}
ingredients:
  - 500 g wheat_flour
  - 250 g ghee
  - 3 tbsp sesame_seeds | grillées | toasted
  - 1 tsp dried_yeast
  - 1 tsp cinnamon
  - 120 ml milk | tiède | warm
  - 200 g date_paste
  - 80 g icing_sugar
steps:
  - fr: Versez le ghee bien chaud sur la farine, le sésame et la cannelle. Remuez, laissez tiédir, puis frottez 5 min.
    en: Pour the very hot ghee onto the flour, sesame and cinnamon. Stir, cool to lukewarm, then rub for 5 min.
  - fr: Ajoutez la levure délayée dans le lait et laissez reposer 45 min.
    en: Add the yeast dissolved in the milk and rest for 45 min.
  - fr: Enfermez une bille de pâte de dattes dans des boules de 4 cm, aplatissez un peu et pincez un motif sur le dessus.
    en: Hide a marble of date paste in 4 cm balls, flatten a little and crimp a pattern on top.
  - fr: Cuisez 20 min au four préchauffé à 180 °C. Attendez qu’ils soient froids pour les couvrir de sucre glace.
    en: Bake for 20 min in a preheated oven at 180 °C. Wait until they are cold to cover them in the icing sugar.
