title: {fr: Maquereaux au four, en: Tray-baked mackerel}
aliases: [lata del hout, kabaila au four, كابايلا في الفران]
summary:
  fr: La plaque de poisson et de pommes de terre que l’on porte à midi au four public.
  en: The tray of fish and potatoes that is carried to the public oven at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 2
goes_with: [ma-salade-marocaine]
art: {vessel: enamel, plating: crown, base: tubers gold, toppings: [fish grey, tomato, pepper green, lime yellow]}
ingredients:
  - 900 g mackerel | vidés | gutted
  - 1 kg potato | en rondelles fines | thinly sliced
  - 3 tomato | en rondelles | sliced
  - 2 green_pepper | en lanières | in strips
  - 1 bunch parsley | haché | chopped
  - 5 clove garlic | écrasé | crushed
  - 1 tbsp paprika
  - 2 tsp cumin
  - 1 lemon
  - 2 tbsp olive_oil
  - 150 ml water
  - salt
steps:
  - fr: Allumez le four à 210 °C. Fouettez persil, ail, paprika, cumin, huile, sel et la moitié du jus de citron.
    en: Set the oven to 210 °C. Whisk the parsley, garlic, paprika, cumin, oil, salt and the juice of half the lemon.
  - fr: Mélangez-en la moitié aux pommes de terre sur une plaque creuse, ajoutez l’eau et enfournez 25 min.
    en: Toss half of it with the potatoes in a deep tray, add the water and bake for 25 min.
  - fr: Garnissez les maquereaux du reste, alignez-les sur la plaque et couvrez-les de tomates, de poivrons et du citron restant en tranches.
    en: Fill the mackerel with the rest, line them up in the tray and cover with the tomatoes, green peppers and remaining lemon in slices.
  - fr: Remettez au four 25 min, jusqu’à ce que les bords grillent et que la chair se détache de l’arête.
    en: Return to the oven for 25 min, until the edges char and the fish flakes.
