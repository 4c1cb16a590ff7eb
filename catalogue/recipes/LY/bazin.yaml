title: {fr: Bazine, en: Bazin}
aliases: [bazeen, بازين]
summary:
  fr: Dôme de pâte d’orge entouré d’agneau, de pommes de terre et d’œufs, mangé à la main le vendredi.
  en: A dome of barley dough ringed with lamb, potatoes and eggs, eaten by hand on Fridays.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 115
festive: true
frequency: everyday
occasions: [friday, ceremony]
keeps: 2
goes_with: [ly-shahi-cacahuetes]
art: {vessel: enamel, plating: beside, base: ball tan, sauce: smooth red orange, toppings: [meat, egg, potato, chilli green]}
ingredients:
  - 450 g barley_flour
  - 100 g wheat_flour
  - 1 kg lamb
  - 4 potato | coupées en deux | halved
  - 6 egg
  - 1 onion | haché | chopped
  - 5 tbsp tomato_paste
  - 1 tsp fenugreek
  - 2 tsp turmeric
  - 1 tsp chilli_powder optional
  - 4 tbsp olive_oil
  - 2.4 l water
  - 1.5 tsp salt | pour la sauce | for the sauce
  - 1 tsp salt | pour la pâte | for the dough
steps:
  - fr: Faites revenir l’oignon, le fenugrec et l’agneau 10 min dans l’huile. Ajoutez curcuma, piment, concentré de tomate, sel et la moitié de l’eau. Laissez mijoter 1 h 25, en ajoutant les pommes de terre à mi-cuisson.
    en: Fry the onion, fenugreek and lamb in the oil for 10 min. Add the turmeric, chilli powder, tomato purée, salt and half the water. Simmer for 1 h 25, adding the potatoes halfway.
  - fr: Pendant ce temps, faites bouillir le reste d’eau salée. Versez-y en tas la farine d’orge et la farine de blé, percez le centre pour que l’eau y remonte et cuisez 40 min sans mélanger. Faites durcir les œufs 10 min à part.
    en: Meanwhile, boil the remaining water with salt. Tip in the barley flour and wheat flour in a heap, pierce the centre so that water bubbles up and cook for 40 min without mixing. Hard-boil the eggs separately for 10 min.
  - fr: Prélevez une partie de l’eau, puis écrasez vigoureusement la pâte contre la paroi 8 min, en la remouillant au besoin, jusqu’à ce qu’elle soit lisse et très ferme.
    en: Ladle off some of the water, then beat the dough hard against the side of the pot for 8 min, wetting it as needed, until smooth and very stiff.
  - fr: Roulez-la en dôme au centre d’un grand plat. Versez la sauce autour avec la viande, les pommes de terre et les œufs écalés.
    en: Roll it into a dome in the centre of a large bowl. Pour the sauce around it with the meat, potatoes and shelled eggs.
