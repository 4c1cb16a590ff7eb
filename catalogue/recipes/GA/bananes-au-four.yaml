title: {fr: Bananes au four, en: Gabonese baked bananas}
summary:
  fr: Bananes panées et passées au four, servies avec de la crème et du sucre roux à la fin d’un repas en ville.
  en: Crumbed bananas finished in the oven, served with cream and brown sugar at the end of a town meal.
type: dessert
servings: 4
minutes: 25
frequency: rare
keeps: 0
art: {vessel: plate, plating: pile, sauce: creamy white, toppings: [whole_plantain gold], finish: sugar}
ingredients:
  - 4 banana | fermes | firm
  - 1 egg
  - 0.5 orange
  - 60 g breadcrumbs
  - 3 tbsp vegetable_oil
  - 80 ml cream
  - 2 tbsp brown_sugar
steps:
  - fr: Battez l’œuf avec le jus d’orange. Trempez-y les bananes coupées en gros biseaux, puis passez-les dans la chapelure.
    en: Beat the egg with the orange juice. Dip in the bananas, cut in thick diagonals, then coat with the breadcrumbs.
  - fr: Colorez-les 4 min à la poêle dans l’huile.
    en: Brown them in the oil in a frying pan for 4 min.
  - fr: Enfournez 6 min à 180 °C (four préchauffé) pour que le cœur devienne fondant.
    en: Bake for 6 min in a preheated oven at 180 °C so that the middles turn soft.
  - fr: Nappez de crème et parsemez de sucre roux.
    en: Spoon on the cream and sprinkle with the brown sugar.
