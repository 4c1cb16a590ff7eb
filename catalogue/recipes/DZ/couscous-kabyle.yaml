title: {fr: Couscous kabyle aux cornilles, en: Kabyle couscous with black-eyed beans}
aliases: [seksu, كسكس قبائلي, سكسو]
summary:
  fr: Le couscous sans viande des villages de Kabylie, aux haricots verts et aux cornilles, lustré d’huile d’olive.
  en: The meatless couscous of Kabyle villages, with green and black-eyed beans and a gloss of olive oil.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
occasions: [friday]
keeps: 3
freezes: true
goes_with: [ma-lben]
art: {vessel: calabash, plating: crown, base: couscous, toppings: [green_beans, beans cream, courgette, carrot]}
ingredients:
  - 280 g couscous
  - 100 g black_eyed_peas
  - 250 g green_beans | en tronçons | cut short
  - 2 carrot | en dés | diced
  - 1 courgette | en dés | diced
  - 1 onion | haché | chopped
  - 2 tomato | râpées | grated
  - 2 tsp paprika
  - 1 tsp ras_el_hanout
  - 3 tbsp olive_oil
  - 1.4 l water
  - salt
steps:
  - fr: Faites compoter l’oignon et les tomates 8 min dans le bas du couscoussier avec un tiers de l’huile, le paprika et le ras el-hanout.
    en: Cook down the onion and tomatoes for 8 min in the base of a couscous steamer with a third of the oil, the paprika and ras el hanout.
  - fr: Ajoutez l’eau et les cornilles (niébé) rincées. Faites bouillir fort 10 min, puis plus doucement 25 min.
    en: Add the water and rinsed black-eyed beans. Boil hard for 10 min, then more gently for 25 min.
  - fr: Salez, ajoutez carottes et haricots verts. Posez dessus le couscous humecté et égrené pour 15 min de vapeur.
    en: Season and add the carrots and green beans. Set the dampened, loosened couscous above them to steam for 15 min.
  - fr: Rafraîchissez la graine d’un peu d’eau, mettez la courgette dans la sauce et redonnez 15 min de vapeur.
    en: Refresh the grains with a little water, put the courgette in the sauce and steam for a further 15 min.
  - fr: Roulez le couscous dans le reste d’huile d’olive et servez-le en assiettes creuses, bien arrosé de sauce.
    en: Roll the couscous in the remaining olive oil and serve in deep plates with plenty of sauce.
