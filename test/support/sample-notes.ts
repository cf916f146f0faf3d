export const SAMPLE_NOTES = {
  en: [
    'Mitochondrion: the organelle that makes most of a cell’s ATP',
    'Ribosome: the site of protein synthesis',
    'Lysosome: a sac of digestive enzymes',
    'Osmosis: the diffusion of water across a membrane',
    'Chloroplast: the organelle of photosynthesis',
    'Nucleus: the compartment that holds the DNA',
  ].join('\n'),
  tr: [
    'Mitokondri: Hücrede ATP’nin çoğunu üreten organel',
    'Ribozom: Protein sentezinin yapıldığı yapı',
    'Lizozom: Sindirim enzimleri taşıyan kese',
    'Osmoz: Suyun zardan difüzyonu',
    'Kloroplast: Fotosentezin gerçekleştiği organel',
    'Çekirdek: DNA’yı taşıyan yönetim merkezi',
  ].join('\n'),
};
