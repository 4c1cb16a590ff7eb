replace_wrapping:
  questions:
    - Replace banana leaves
    - No leaves to wrap moi moi
    - Pas de feuilles pour emballer
    - Foil instead of banana leaves
  fr: Prenez des ramequins huilés et couverts, ou du papier cuisson doublé d’aluminium. Évitez les sachets en plastique ordinaires.
  en: Use oiled, covered ramekins, or baking parchment inside foil. Avoid ordinary plastic bags.

replace_harissa:
  questions:
    - Remplacer la harissa
    - Substitute for harissa
  fr: Écrasez du piment en poudre avec du paprika, de l’ail, du carvi ou du cumin, du sel et un peu d’huile.
  en: Mash chilli powder with paprika, garlic, caraway or cumin, salt and a little oil.

replace_preserved_lemon:
  questions:
    - Remplacer le citron confit
    - Substitute for preserved lemon
  fr: Faites frémir 10 min de fines tranches de citron avec leur jus et 1 cuillère à café de sel, ou prenez du zeste et du sel.
  en: Simmer thin lemon slices for 10 min with their juice and 1 teaspoon of salt, or use zest and salt.

replace_tamarind:
  questions:
    - Remplacer le tamarin
    - Substitute for tamarind
  fr: Prenez du jus de citron vert ou de citron, ou un peu de vinaigre, avec une pincée de sucre roux. Ajoutez peu à peu, en fin de cuisson.
  en: Use lime or lemon juice, or a little vinegar, with a pinch of brown sugar. Add it gradually, at the end of cooking.

replace_pilau_masala:
  questions:
    - Remplacer le pilau masala
    - Substitute for pilau masala
  fr: Moulez 3 parts de cumin avec 1 part chacun de cardamome, de cannelle et de poivre, et quelques clous de girofle. Le garam masala dépanne aussi.
  en: Grind 3 parts cumin with 1 part each of cardamom, cinnamon and black pepper, and a few cloves. Garam masala also does the job.

replace_suya_spice:
  questions:
    - Remplacer le kankankan
    - Substitute for suya spice
  fr: Mélangez paprika, piment, gingembre moulu, ail en poudre et sel.
  en: Mix paprika, chilli, ground ginger, garlic powder and salt.
  options:
    - fr: Ajoutez autant d’arachides grillées en poudre.
      en: Add the same amount of ground roasted peanuts.

replace_niter_kibbeh:
  questions:
    - Remplacer le niter kibbeh
    - Substitute for niter kibbeh
  fr: Chauffez doucement de l’huile 10 min avec ail, gingembre, cardamome et fenugrec, filtrez et utilisez le jour même.
  en: Warm oil gently for 10 min with garlic, ginger, cardamom and fenugreek, strain and use it the same day.
  options:
    - fr: Avec du ghee ou du beurre, c’est encore plus proche.
      en: With ghee or butter it is closer still.

replace_saffron:
  questions:
    - Remplacer le safran
    - Substitute for saffron
  fr: Une pincée de curcuma, avec un soupçon de paprika, donne la couleur, mais pas le parfum.
  en: A pinch of turmeric, with a hint of paprika, gives the colour but not the scent.

replace_attieke:
  questions:
    - Remplacer l’attiéké
    - Substitute for attiéké
  fr: Prenez un grain fin, avec un filet de citron pour retrouver la pointe d’acidité.
  en: Use a fine grain, with a squeeze of lemon to bring back the slight tang.
  options:
    - fr: Le couscous fin s’en approche le plus.
      en: Fine couscous comes closest.
    - fr: Le fonio ou le gari humecté conviennent bien.
      en: Fonio or moistened gari works well.
