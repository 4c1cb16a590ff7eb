title: {fr: Seffa de couscous, en: Sweet couscous seffa}
aliases: [seffa, سفة]
summary:
  fr: Couscous fin au beurre, strié de cannelle, que l’on mange en fin de repas avec un verre de lait.
  en: Fine buttered couscous streaked with cinnamon, eaten at the end of a meal with a glass of milk.
type: dessert
servings: 6
minutes: 60
frequency: sometimes
occasions: [ceremony]
keeps: 2
art: {vessel: clay, plating: crown, base: couscous cream, toppings: [almond, cinnamon], finish: sugar}
ingredients:
  - 320 g couscous | fin | fine
  - 400 ml water
  - 55 g butter
  - 60 g icing_sugar
  - 2 tsp cinnamon
  - 60 g almonds optional | grillées et moulues | toasted and ground
  - 750 ml milk | froid | cold
  - 2 pinch salt
steps:
  - fr: Aspergez le couscous d’un tiers de l’eau salée et faites-lui prendre 15 min de vapeur.
    en: Sprinkle the couscous with a third of the salted water and steam it for 15 min.
  - fr: Répétez deux fois l’arrosage et la cuisson, soit 30 min de plus, en roulant la graine sous la main entre chaque passage.
    en: Repeat the wetting and steaming twice, another 30 min, rolling the grains under your hand between rounds.
  - fr: Incorporez le beurre et la moitié du sucre glace et formez un cône sans tasser.
    en: Work in the butter and half the icing sugar and form a cone without packing it.
  - fr: Rayez-le de cannelle, d’amandes et du sucre restant. Servez le lait à part.
    en: Stripe it with the cinnamon, almonds and remaining sugar. Serve the milk separately.
